<resources>
    <color name="brand">#F26A21</color>
    <color name="action">#C2410C</color>
    <color name="page">#F6F7FB</color>
</resources>
