def test_logout_revokes_the_token(owner_client):
    assert [owner_client.post("/auth/logout").status_code for _ in range(2)] == [204, 401]


def test_logout_keeps_the_other_devices_signed_in(owner, owner_client, create_client):
    other_device_client = create_client(owner)

    owner_client.post("/auth/logout")

    assert other_device_client.post("/households/invite").status_code == 200


def test_request_without_a_token_is_unauthorized(client):
    response = client.post("/auth/logout")

    assert (response.status_code, response.json()["code"]) == (401, "not_authenticated")
