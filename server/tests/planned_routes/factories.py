STEP = {
    "feature": {
        "id": "piste-1",
        "kind": "piste",
        "name": "Ridge",
        "ref": "1",
        "difficulty": "easy",
        "isUngroomed": False,
        "liftType": None,
        "oneway": True,
        "durationSec": None,
    },
    "coordinates": [[14.0, 46.0, 1900.0], [14.01, 46.0, 1700.0]],
}


def build_route(feature_count):
    return {
        "areaId": "area-1",
        "name": "Morning",
        "featureIds": ["piste-1"] * feature_count,
        "steps": [STEP] * feature_count,
        "distanceM": 800,
        "verticalM": 200,
        "updatedAt": 1_736_928_000_000,
    }
