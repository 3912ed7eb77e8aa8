<resources>
    <string name="app_name">Tallybell</string>
</resources>
