def post_ticket(user, **values):
    body = {"subject": "Cannot find a client", "body": "She joined last week."} | values
    return user.post("/tickets", json=body)


def create_ticket(user, **values):
    return post_ticket(user, **values).raise_for_status().json()


def post_reply(user, ticket, body="Search by her national ID."):
    return user.post(f"/tickets/{ticket['id']}/replies", json={"body": body})
