<!-- Generated from src/theme by "npm run generate:icons". -->
<resources>
    <color name="app_accent">#8DC28A</color>
    <color name="app_background">#151718</color>
</resources>
