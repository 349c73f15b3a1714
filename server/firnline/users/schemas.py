from typing import Annotated
from uuid import UUID

from pydantic import Field, with_config
from typing_extensions import TypedDict

from firnline.schemas import ApiModel, SingleLineText, Timestamp
from firnline.users.models import Language, UnitSystem


class ProfileResponse(ApiModel):
    id: UUID
    email: str
    display_name: str | None
    units: UnitSystem
    weight_kg: float | None
    health_export: bool
    locale: Language
    created_at: Timestamp


@with_config(ApiModel.model_config)
class ProfileUpdate(TypedDict, total=False):
    """Absent fields keep their value. A null `weightKg` clears the weight."""

    display_name: Annotated[SingleLineText, Field(min_length=2, max_length=30)]
    units: UnitSystem
    weight_kg: Annotated[float, Field(ge=30, le=250)] | None
    health_export: bool
    locale: Language
