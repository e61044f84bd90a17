<resources>
    <string name="app_name">Tereno</string>
</resources>
