from math import asin, cos, radians, sin, sqrt

EARTH_RADIUS_METERS = 6_371_000

# Latitude and longitude in degrees.
Position = tuple[float, float]


def calculate_distance_meters(origin: Position, destination: Position) -> float:
    """Return the great-circle distance, by the haversine formula."""
    origin_lat, origin_lng = map(radians, origin)
    destination_lat, destination_lng = map(radians, destination)
    haversine = (
        sin((destination_lat - origin_lat) / 2) ** 2
        + cos(origin_lat) * cos(destination_lat) * sin((destination_lng - origin_lng) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_METERS * asin(sqrt(min(haversine, 1)))
