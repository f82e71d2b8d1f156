"""Access tokens: JWTs that name a device row and its sync epoch."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

import jwt

from trefoil.config import Settings
from trefoil.errors import InvalidTokenError

ALGORITHM = "HS256"


@dataclass(frozen=True)
class DeviceIdentity:
    device_id: int
    sync_epoch: UUID


def encode_token(identity: DeviceIdentity, settings: Settings, now: datetime) -> str:
    claims = {
        "sub": str(identity.device_id),
        "epoch": str(identity.sync_epoch),
        "exp": now + timedelta(days=settings.token_lifetime_days),
    }
    return jwt.encode(claims, settings.jwt_secret.get_secret_value(), ALGORITHM)


def decode_token(token: str, settings: Settings) -> DeviceIdentity:
    try:
        claims = jwt.decode(
            token,
            settings.jwt_secret.get_secret_value(),
            algorithms=[ALGORITHM],
            options={"require": ["sub", "epoch", "exp"]},
        )
        return DeviceIdentity(int(claims["sub"]), UUID(claims["epoch"]))
    except (jwt.InvalidTokenError, ValueError) as error:
        raise InvalidTokenError from error
