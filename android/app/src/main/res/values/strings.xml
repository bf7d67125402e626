<resources>
    <string name="app_name" translatable="false">Fleetwright</string>
    <string name="work_channel_name">Tasks and damage reports</string>
</resources>
