<resources>
    <string name="app_name">Dasseo</string>
</resources>
