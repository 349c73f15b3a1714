class GeneratedForecastProvider:
    pass
