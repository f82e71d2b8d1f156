"""`python -m trefoil.rotate_sync_epochs` makes every phone upload its whole journal again."""

import asyncio
import sys

from trefoil.auth.repository import rotate_sync_epochs
from trefoil.config import DatabaseSettings, load_settings
from trefoil.database import create_maintenance_engine, open_session
from trefoil.errors import DatabaseUnavailableError


async def main() -> None:
    engine = create_maintenance_engine(load_settings(DatabaseSettings).database_url)
    async with open_session(engine) as session:
        device_count = await rotate_sync_epochs(session)
        await session.commit()
    print(f"Sync epochs rotated: {device_count}")


if __name__ == "__main__":
    try:
        asyncio.run(main())
    except DatabaseUnavailableError as error:
        sys.exit(f"The database at DATABASE_URL is unavailable: {error.__cause__}")
