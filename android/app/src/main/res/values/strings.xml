<resources>
    <string name="app_name">Ratewright</string>
</resources>
