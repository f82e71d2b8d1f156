from uuid import UUID

from pydantic import Field

from trefoil.schemas import ApiSchema


class DeviceCredentials(ApiSchema):
    credential: UUID = Field(
        alias="deviceId", description="A random UUID. Whoever knows it can read the journal."
    )


class DeviceToken(ApiSchema):
    access_token: str
    sync_epoch: UUID = Field(
        description="Identifies the server's copy of the journal. When it changes, upload it all."
    )
