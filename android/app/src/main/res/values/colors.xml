<resources>
    <color name="brand">#0A4A78</color>
</resources>
