appId: com.ratewright.app
---
- runFlow: steps/complete-wizard.yaml
- runFlow: steps/start-quote.yaml
- tapOn:
    id: present
- assertVisible: 'Add a repair to at least one option first.'
- runFlow: steps/bill-custom-line.yaml
- tapOn:
    id: record-payment
- tapOn:
    id: payment-amount
- eraseText
- inputText: '600'
- tapOn:
    id: submit
- assertVisible: 'Amount is more than what is owed.'
