"""Answers the adapter's HTTP requests with prepared nexo messages."""

import json

import httpx

TERMINAL_URL = "https://terminal.example.test/devices/{terminalId}/sync"


def build_approval(amount, result="Success"):
    return {
        "Response": {"Result": result},
        "POIData": {"POITransactionID": {"TransactionID": "T04-118273"}},
        "PaymentResult": {
            "AmountsResp": {"AuthorizedAmount": amount},
            "PaymentInstrumentData": {"CardData": {"MaskedPan": "411111 **** 1142"}},
        },
    }


def build_failure(error_condition):
    return {"Response": {"Result": "Failure", "ErrorCondition": error_condition}}


def get_last_message(route):
    return json.loads(route.calls.last.request.content)["SaleToPOIRequest"]


class TerminalStub:
    def __init__(self, router):
        category = "json__SaleToPOIRequest__MessageHeader__MessageCategory"
        self.payment_route = router.post(**{category: "Payment"})
        self.abort_route = router.post(**{category: "Abort"})
        self.status_route = router.post(**{category: "TransactionStatus"})

    def answer_payment(self, payment_response, **header_overrides):
        def build_response(request):
            header = json.loads(request.content)["SaleToPOIRequest"]["MessageHeader"]
            message = {
                "MessageHeader": header | header_overrides,
                "PaymentResponse": payment_response,
            }
            return httpx.Response(200, json={"SaleToPOIResponse": message})

        self.payment_route.mock(side_effect=build_response)

    def time_out_payment(self):
        self.payment_route.mock(side_effect=httpx.ReadTimeout)

    def reject_payment(self, event_details):
        event = {"EventToNotify": "Reject", "EventDetails": event_details}
        self.payment_route.respond(json={"SaleToPOIRequest": {"EventNotification": event}})

    def answer_status(self, status_response):
        self.status_route.respond(
            json={"SaleToPOIResponse": {"TransactionStatusResponse": status_response}}
        )

    def repeat_in_status(self, payment_response, **header_overrides):
        header = get_last_message(self.payment_route)["MessageHeader"]
        repeated_message = {
            "MessageHeader": header | header_overrides,
            "RepeatedResponseMessageBody": {"PaymentResponse": payment_response},
        }
        self.answer_status(
            {"Response": {"Result": "Success"}, "RepeatedMessageResponse": repeated_message}
        )
