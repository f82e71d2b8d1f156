"""The ASGI entry point: `uvicorn trefoil.main:app`."""

import gc

from trefoil.application import create_app
from trefoil.config import Settings, load_settings
from trefoil.logs import configure_logging

configure_logging()
app = create_app(load_settings(Settings))

# A full garbage collection blocks every request, and would otherwise scan all imported objects.
gc.freeze()
# A page of records allocates thousands of objects, and the default collects after every 700.
gc.set_threshold(20_000)
