appId: com.ratewright.app
---
- tapOn:
    id: add-free-line
- tapOn:
    id: line-description
- inputText: 'Duct repair'
- tapOn:
    id: line-price
- inputText: '500'
- tapOn:
    id: submit
- tapOn:
    id: bill-now
- tapOn:
    id: confirm
