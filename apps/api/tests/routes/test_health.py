async def test_health_is_ok_with_a_database(client):
    response = await client.get("/health")

    assert response.json() == {"status": "ok"}
