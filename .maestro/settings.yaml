appId: com.ratewright.app
---
- runFlow: steps/complete-wizard.yaml
- tapOn:
    id: tab-settings
- tapOn:
    id: business-profile
- tapOn:
    id: contact-name
- inputText: 'Cedar Ridge Heating'
- tapOn:
    id: submit
- assertVisible: '.*Cedar Ridge Heating.*'
