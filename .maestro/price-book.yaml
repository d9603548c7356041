appId: com.ratewright.app
---
- runFlow: steps/complete-wizard.yaml
- tapOn:
    id: add-task
- tapOn:
    id: task-name
- inputText: 'Rebuild damper'
- pressKey: Enter
- tapOn:
    id: task-hours
- inputText: '1.5'
- hideKeyboard
- tapOn:
    id: task-parts-cost
- inputText: '40'
- tapOn:
    id: submit
- tapOn:
    id: task-search
- inputText: 'rebuild'
- assertVisible: '.*\$178.*'
