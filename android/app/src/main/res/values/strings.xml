<resources>
    <string name="app_name">Fleetwright</string>
</resources>
