appId: com.ratewright.app
---
- runFlow: steps/complete-wizard.yaml
- runFlow: steps/start-quote.yaml
- tapOn:
    id: add-repair
- tapOn:
    id: picker-search
- inputText: 'hot surface'
- tapOn:
    id: task-option
- tapOn:
    id: add-selected
- tapOn:
    id: present
- tapOn:
    id: said-yes
- tapOn:
    id: submit
- assertVisible: 'Accepted'
