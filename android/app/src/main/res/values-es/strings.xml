<resources>
    <string name="work_channel_name">Tareas y partes de daños</string>
</resources>
