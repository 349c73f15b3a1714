class FakeForecastProvider:
    pass
