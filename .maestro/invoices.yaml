appId: com.ratewright.app
---
- runFlow: steps/complete-wizard.yaml
- runFlow: steps/start-quote.yaml
- runFlow: steps/bill-custom-line.yaml
- tapOn:
    id: record-payment
- tapOn:
    id: payment-amount
- eraseText
- inputText: '200'
- tapOn:
    id: submit
- assertVisible: 'Partial'
- tapOn:
    id: back
- tapOn:
    id: tab-invoices
- assertVisible: '.*\$300.00.*'
