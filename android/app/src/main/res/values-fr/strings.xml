<resources>
    <string name="work_channel_name">Tâches et signalements de dégâts</string>
</resources>
