"""Settings, read from the environment and from `.env` in the working directory."""

from pathlib import Path
from typing import Annotated, Literal, TypeVar

from pydantic import AfterValidator, Field, HttpUrl, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError


def _check_database_url(url: str) -> str:
    try:
        make_url(url)
    except ArgumentError:
        # The original message can quote part of the password.
        raise ValueError("the URL cannot be parsed") from None
    return url


DatabaseUrl = Annotated[
    str, Field(pattern=r"^postgres(ql)?://", repr=False), AfterValidator(_check_database_url)
]
SmtpSecurity = Literal["starttls", "tls", "none"]


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_file=".env", env_ignore_empty=True, extra="ignore")

    database_url: DatabaseUrl


class LanguageModelSettings(BaseSettings):
    model_config = DatabaseSettings.model_config

    llm_base_url: HttpUrl
    llm_model: str
    llm_api_key: SecretStr | None = None
    llm_timeout_seconds: float = Field(default=30, gt=0)

    @field_validator("llm_base_url")
    @classmethod
    def _check_version_suffix(cls, url: HttpUrl) -> HttpUrl:
        if not str(url).rstrip("/").endswith("/v1"):
            raise ValueError("the URL must end in /v1")
        return url


class Settings(DatabaseSettings, LanguageModelSettings):
    jwt_secret: SecretStr = Field(min_length=32)
    smtp_host: str
    smtp_port: int = Field(ge=1, le=65535)
    smtp_sender: str = Field(pattern="@")
    smtp_security: SmtpSecurity = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    media_directory: Path = Path("media")


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_type: type[SettingsT]) -> SettingsT:
    """Return the settings, or exit with one line that names each missing or invalid variable."""
    try:
        return settings_type()
    except ValidationError as error:
        problems = (f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
        raise SystemExit(f"Invalid settings. {'; '.join(problems)}") from None
