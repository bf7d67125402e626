<resources>
    <string name="work_channel_name">Tareas e informes de daños</string>
</resources>
