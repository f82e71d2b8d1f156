"""Every table. Importing a model registers it in the metadata that Alembic compares."""

from trefoil.auth.models import Device
from trefoil.database import TableModel
from trefoil.journal.models import CareNote, Check, Plant
from trefoil.rate_limits import RateLimitCounter
from trefoil.signals.models import Signal, SignalCount

__all__ = ["CareNote", "Check", "Device", "Plant", "RateLimitCounter", "Signal", "SignalCount"]

metadata = TableModel.metadata
