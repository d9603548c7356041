appId: com.ratewright.app
---
- tapOn:
    id: tab-quotes
- tapOn:
    id: new-quote
- tapOn:
    id: add-customer
- tapOn:
    id: contact-name
- inputText: 'Dana Whitfield'
- tapOn:
    id: submit
