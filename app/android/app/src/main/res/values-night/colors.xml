<resources>
    <color name="primary">#6AA5FF</color>
</resources>
