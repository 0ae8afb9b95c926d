from pathlib import Path

from pydantic import Field, HttpUrl, SecretStr

from stillmere_api.settings import DatabaseUrl, Settings, SmtpSecurity


class DevSettings(Settings):
    """Every setting has a default. SMTP_HOST and LLM_BASE_URL take effect only when set."""

    # All interfaces, so that a phone on the same network can connect.
    host: str = "0.0.0.0"
    port: int = Field(default=8000, ge=1, le=65535)
    database_url: DatabaseUrl = "postgresql://localhost/stillmere_dev"
    jwt_secret: SecretStr = SecretStr("stillmere-development-only-signing-secret")
    smtp_host: str = "localhost"
    smtp_port: int = 1025
    smtp_sender: str = "Stillmere <hello@example.com>"
    smtp_security: SmtpSecurity = "none"
    llm_base_url: HttpUrl = HttpUrl("http://localhost:8080/v1")
    llm_model: str = "default"
    media_directory: Path = Path(__file__).parents[1] / "media"
