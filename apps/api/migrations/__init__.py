"""Alembic migrations. They are a package so that the wheel contains them."""
