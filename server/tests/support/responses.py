def get_json(response):
    assert response.status_code == 200, response.text
    return response.json()


def get_error(response):
    return response.status_code, response.json()["code"]
