"""The route that load balancers poll."""

from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from trefoil.database import open_connection
from trefoil.dependencies import Engine
from trefoil.schemas import ApiSchema

router = APIRouter(tags=["health"])


class Health(ApiSchema):
    status: Literal["ok"]


@router.get("/health")
async def get_health(engine: Engine) -> Health:
    """Confirm that the database answers a query."""
    async with open_connection(engine) as connection:
        await connection.execute(select(1))
    return Health(status="ok")
