<resources>
    <string name="app_name">Hockey Stats</string>
</resources>
