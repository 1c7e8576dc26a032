<resources>
    <string name="app_name">Eavelight</string>
</resources>
