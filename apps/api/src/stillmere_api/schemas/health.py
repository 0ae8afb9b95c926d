from typing import Literal

from stillmere_api.schemas.base import ApiModel


class Health(ApiModel):
    status: Literal["ok"]
