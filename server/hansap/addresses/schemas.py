from hansap.schemas import ApiModel


class GeocodedAddress(ApiModel):
    lat: float
    lng: float
    area_name: str


class AddressSuggestion(ApiModel):
    address: str
