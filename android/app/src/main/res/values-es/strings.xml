<resources>
    <string name="widget_name">Progreso de hoy</string>
    <string name="widget_description">Mira cuánto te falta para tus objetivos de hoy.</string>
</resources>
