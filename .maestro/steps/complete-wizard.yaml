appId: com.ratewright.app
---
- launchApp:
    clearState: true
- tapOn:
    id: start-wizard
- tapOn:
    id: wizard-field
- inputText: '60000'
- tapOn:
    id: wizard-next
- tapOn:
    id: wizard-field
- inputText: '40000'
- tapOn:
    id: wizard-next
- tapOn:
    id: wizard-field
- inputText: '1600'
- tapOn:
    id: wizard-next
- tapOn:
    id: wizard-field
- eraseText
- inputText: '20'
- tapOn:
    id: wizard-next
- tapOn:
    id: wizard-field
- eraseText
- inputText: '50'
- tapOn:
    id: wizard-next
- assertVisible: '\$78.13'
- tapOn:
    id: submit
