<resources>
    <string name="app_name">Feltside</string>
</resources>
