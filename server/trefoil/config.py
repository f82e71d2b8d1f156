"""Settings, each read from the environment variable of the same name in upper case."""

import sys
from typing import Annotated, TypeVar
from urllib.parse import urlsplit

from pydantic import Field, PositiveInt, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, NoDecode
from uvicorn.config import STARTUP_FAILURE

MIN_SECRET_LENGTH = 32

# asyncpg sends any other libpq option to PostgreSQL, which then refuses every connection.
SUPPORTED_URL_OPTIONS = {
    *("host", "port", "dbname", "user", "password", "passfile", "service"),
    *("application_name", "options", "target_session_attrs", "krbsrvname", "gsslib"),
    *("sslmode", "sslnegotiation", "sslcert", "sslkey", "sslpassword", "sslrootcert", "sslcrl"),
    *("ssl_min_protocol_version", "ssl_max_protocol_version"),
}


class DatabaseSettings(BaseSettings):
    """The settings of the commands that only need the database."""

    database_url: str = Field(
        default="postgresql://localhost/trefoil", pattern=r"^postgres(ql)?://", repr=False
    )

    @field_validator("database_url")
    @classmethod
    def validate_url_options(cls, url: str) -> str:
        query = urlsplit(url).query
        for option in query.split("&") if query else []:
            name, separator, _value = option.partition("=")
            # The text is not quoted, because it can be the end of a password that contains "?".
            if not (separator and name.isidentifier()):
                raise ValueError("each option after ? must have the form name=value")
            if name not in SUPPORTED_URL_OPTIONS:
                raise ValueError(f"the option {name} is not supported; remove it")
        return url


class Settings(DatabaseSettings):
    jwt_secret: SecretStr
    cors_origins: Annotated[list[str], NoDecode] = []
    database_pool_size: PositiveInt = 10
    statement_timeout_seconds: PositiveInt = 10
    write_queue_timeout_seconds: float = Field(default=10, gt=0)
    body_timeout_seconds: float = Field(default=20, gt=0)
    token_lifetime_days: PositiveInt = 30
    max_body_bytes: PositiveInt = 4 * 1024 * 1024
    max_records_per_journal: PositiveInt = 200_000
    max_signals_per_day: PositiveInt = 300
    max_new_devices_per_hour: PositiveInt = 120
    live_auth_timeout_seconds: float = Field(default=5, gt=0)
    live_update_interval_seconds: float = Field(default=2, gt=0)
    live_notifications_per_second: float = Field(default=120, gt=0)
    # The app closes a socket after 45 s without a message.
    live_heartbeat_seconds: float = Field(default=20, gt=0, le=30)
    max_sockets_per_device: PositiveInt = 10

    @field_validator("jwt_secret")
    @classmethod
    def validate_secret_length(cls, value: SecretStr) -> SecretStr:
        if len(value.get_secret_value().strip()) < MIN_SECRET_LENGTH:
            raise ValueError(f"the secret must have at least {MIN_SECRET_LENGTH} characters")
        return value

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_origins(cls, value: object) -> object:
        if not isinstance(value, str):
            return value
        return [origin.rstrip("/") for origin in value.replace(",", " ").split()]


SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with the invalid variables' names and never their values."""
    try:
        return settings_class()
    except ValidationError as error:
        for detail in error.errors():
            name = str(detail["loc"][0]).upper()
            print(f"Invalid setting {name}: {detail['msg']}", file=sys.stderr)
        # Uvicorn restarts a worker that exits with any other code, forever.
        sys.exit(STARTUP_FAILURE)
