"""A 32-bit mask that counts the affected gardens of a cell without storing their devices."""

import hmac

from pydantic import SecretStr

from trefoil.signals.schemas import MAX_AFFECTED_GARDEN_COUNT

MASK_BIT_COUNT = 32


def compute_garden_mask(secret: SecretStr, device_key: int, geohash5: str) -> int:
    """Return the device's one bit for the cell. Its bits in different cells are unrelated."""
    message = f"garden {device_key} {geohash5}".encode()
    digest = hmac.digest(secret.get_secret_value().encode(), message, "sha256")
    return 1 << (int.from_bytes(digest) % MASK_BIT_COUNT)


def count_gardens(mask: int) -> int:
    """Return a lower bound: two devices share a bit with a probability of 1 in 32."""
    return min(mask.bit_count(), MAX_AFFECTED_GARDEN_COUNT)
