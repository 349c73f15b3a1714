from typing import Protocol


class ForecastProvider(Protocol):
    pass
