<resources>
    <string name="app_name">Mizania</string>
</resources>
