<resources>
    <string name="app_name">Otobanko</string>
</resources>
