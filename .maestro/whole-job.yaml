appId: com.ratewright.app
---
- runFlow: steps/complete-wizard.yaml
- runFlow: steps/start-quote.yaml
- tapOn: 'Failed capacitor'
- tapOn:
    id: present
- tapOn:
    id: tier-banner
- swipe:
    from:
      id: signature-pad
    direction: RIGHT
- tapOn:
    id: accept-signature
- tapOn:
    id: make-invoice
- tapOn:
    id: paid-cash
- assertVisible: 'Paid'
- tapOn:
    id: send-pdf
- tapOn:
    id: sheet-field
- inputText: 'Cedar Ridge Heating'
- tapOn:
    id: submit
- tapOn:
    id: share-pdf
- assertVisible: '.*Invoice-I-0001.*'
