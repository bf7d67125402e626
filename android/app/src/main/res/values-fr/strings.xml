<resources>
    <string name="work_channel_name">Tâches et rapports de dommages</string>
</resources>
