<resources>
    <string name="widget_name">Progression du jour</string>
    <string name="widget_description">Suivez vos objectifs du jour en un coup d’œil.</string>
</resources>
