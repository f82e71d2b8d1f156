"""The route that load balancers poll."""

from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from trefoil.dependencies import DatabaseSession
from trefoil.schemas import ApiSchema

router = APIRouter(tags=["health"])


class Health(ApiSchema):
    status: Literal["ok"]


@router.get("/health")
async def get_health(session: DatabaseSession) -> Health:
    """Confirm that the database answers a query."""
    await session.exec(select(1))
    return Health(status="ok")
