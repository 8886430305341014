def test_health_needs_no_session(client):
    assert client.get("/health").json() == {"status": "ok"}
