from alembic import context
from sqlalchemy import func, select

from stillmere_api.db.database import build_engine_url
from stillmere_api.db.migrate import connect_or_exit
from stillmere_api.db.models import Base
from stillmere_api.settings import DatabaseSettings, load_settings

database_url = (
    context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
)

with connect_or_exit(build_engine_url(database_url)) as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        # Serialises replicas that migrate at the same time.
        connection.execute(select(func.pg_advisory_xact_lock(func.hashtext("stillmere-migrate"))))
        context.run_migrations()
