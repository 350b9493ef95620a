from uuid import uuid4

EMAIL = "robin@example.com"


async def request_code(client, mailer, email=EMAIL):
    (await client.post("/auth/email-code", json={"email": email})).raise_for_status()
    return mailer.latest_codes[email]


async def verify_code(client, code, email=EMAIL):
    return await client.post("/auth/verify", json={"email": email, "code": code})


async def sign_in(client, mailer, email=EMAIL):
    response = await verify_code(client, await request_code(client, mailer, email), email)
    return response.raise_for_status().json()


def get_error(response):
    return response.status_code, response.json()["code"]


async def queue_generation(client):
    body = {"id": str(uuid4()), "kind": "text", "prompt": "a dragon reading a book"}
    return (await client.post("/generations", json=body)).raise_for_status().json()["id"]
