"""Builders for follow-ups, and shortcuts to the daily jobs and worklists."""


def post_follow_up(user, loan, **values):
    return user.post("/follow-ups", json={"loanId": str(loan.id), "note": "Called", **values})


def run_daily_jobs(lender):
    response = lender.admin.post("/jobs/daily")
    assert response.status_code == 200, response.text
    return response.json()


def list_worklist(user, worklist, **params):
    response = user.get("/collections/loans", params={"worklist": worklist, **params})
    assert response.status_code == 200, response.text
    return response.json()["items"]


def list_account_numbers(user, worklist, **params):
    return [item["accountNo"] for item in list_worklist(user, worklist, **params)]
