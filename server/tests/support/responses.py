def get_json(response, expected_status=200):
    assert response.status_code == expected_status, response.text
    return response.json()


def get_error(response):
    """Return the status and the error code, for comparing with one tuple."""
    return response.status_code, response.json().get("code")


def get_invalid_fields(response):
    return get_json(response, 422)["fields"]


def get_ids(items):
    return [item["id"] for item in items]


def select_fields(item, expected):
    """Return the part of `item` that has the keys of `expected`."""
    return {name: item[name] for name in expected}
